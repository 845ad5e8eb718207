import type { ReactNode } from "react";
import { View } from "react-native";
import FilterChip from "../../../components/ui/FilterChip";
import { createStyleHook } from "../../../theme/createStyleHook";

type Props = {
  suggestions: string[];
  text: string;
  onChange: (text: string) => void;
  /** The text field that the suggestions fill. */
  children: ReactNode;
};

/** One-tap phrases for a required text. They hide once the user has typed, so they never replace typed text. */
export default function TextSuggestions({ suggestions, text, onChange, children }: Props): ReactNode {
  const styles = useStyles();
  const isVisible = suggestions.length > 0 && (text === "" || suggestions.includes(text));
  return (
    <View style={styles.field}>
      {children}
      {isVisible && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <FilterChip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === text}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  field: { gap: spacing.sm },
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
