import { render, screen } from "@testing-library/react-native";
import "../../i18n/i18n";
import { createTheme } from "../../theme/theme";
import { ThemeContext } from "../../theme/useTheme";
import AppText from "../ui/AppText";
import FixedBar from "../ui/FixedBar";
import Sheet from "../ui/Sheet";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

test("after a change to font scale 2, only text in a fixed bar is limited, and the line limit doubles", () => {
  const content = (
    <FixedBar>
      <AppText>Bar text</AppText>
      <Sheet isVisible title="Sheet title" onClose={jest.fn()}>
        <AppText numberOfLines={2}>Sheet body</AppText>
      </Sheet>
    </FixedBar>
  );
  render(<ThemeContext value={createTheme("light", "driver")}>{content}</ThemeContext>);

  screen.rerender(<ThemeContext value={createTheme("light", "driver", 2)}>{content}</ThemeContext>);

  for (const text of ["Bar text", "Sheet title"])
    expect(screen.getByText(text)).toHaveProp("maxFontSizeMultiplier", 1.5);
  expect(screen.getByText("Sheet body").props.maxFontSizeMultiplier).toBeUndefined();
  expect(screen.getByText("Sheet body")).toHaveProp("numberOfLines", 4);
});
