import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useState, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import IconButton from "../../../components/ui/IconButton";
import TextField from "../../../components/ui/TextField";
import type { TabParams } from "../../../navigation/routeTypes";

const DEBOUNCE_MS = 200;

interface Props {
  /** The `search` parameter of the URL. */
  search: string | undefined;
  inputRef: RefObject<TextInput | null>;
}

export default function BoardSearchField({ search, inputRef }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  // The debounced call can run after another route took the focus, so it addresses this route.
  const navigation = useNavigation<NavigationProp<TabParams, "Board">>();
  const [typedText, setTypedText] = useState<string | null>(null);
  const submitSearch = useDebouncedCallback(
    (text: string) => navigation.setParams({ search: text.trim() || undefined }),
    DEBOUNCE_MS,
  );
  const text = typedText ?? search ?? "";

  const finishTyping = (): void => {
    submitSearch.flush();
    setTypedText(null);
  };

  return (
    <TextField
      ref={inputRef}
      label={t("search.label")}
      placeholder={t("search.placeholder")}
      isLabelHidden
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={text}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        submitSearch(nextText);
      }}
      onBlur={finishTyping}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === "Escape" && inputRef.current?.blur()}
      accessory={
        text !== "" && (
          <IconButton
            icon="close-circle"
            label={t("search.clear")}
            onPress={() => {
              submitSearch("");
              finishTyping();
            }}
          />
        )
      }
    />
  );
}
