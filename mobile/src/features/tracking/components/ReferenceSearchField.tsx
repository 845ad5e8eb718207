import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import IconButton from "../../../components/ui/IconButton";
import TextField from "../../../components/ui/TextField";
import { createStyleHook } from "../../../theme/createStyleHook";

type Props = { reference: string; onSearch: (reference: string) => void };

export default function ReferenceSearchField({ reference, onSearch }: Props): ReactNode {
  const { t } = useTranslation(["tracking", "common"]);
  const styles = useStyles();
  // Typed text belongs to the search it was typed over, so the browser's Back button resets the field.
  const [input, setInput] = useState<{ reference: string; text: string } | null>(null);
  const text = input?.reference === reference ? input.text : reference;

  function submitSearch(searchText: string): void {
    setInput(null);
    onSearch(searchText.trim());
  }

  return (
    <View style={styles.row}>
      <TextField
        label={t("reference")}
        placeholder={t("placeholder")}
        isLabelHidden
        value={text}
        onChangeText={(nextText) => setInput({ reference, text: nextText })}
        onSubmitEditing={() => submitSearch(text)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={styles.field}
        accessory={
          text !== "" && (
            <View style={styles.clear}>
              <IconButton icon="close" label={t("common:actions.clear")} onPress={() => submitSearch("")} />
            </View>
          )
        }
      />
      <IconButton
        variant="filled"
        icon="search"
        label={t("common:actions.search")}
        onPress={() => {
          Keyboard.dismiss();
          submitSearch(text);
        }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: { flex: 1 },
  clear: { marginRight: -spacing.md },
}));
