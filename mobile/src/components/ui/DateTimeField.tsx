import { TZDate } from "@date-fns/tz";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useFormat } from "../../i18n/useFormat";
import { useTheme } from "../../theme/useTheme";
import Button from "./Button";
import type { DateTimeFieldProps } from "./dateTimeFieldProps";
import PickerButton from "./PickerButton";
import Sheet from "./Sheet";

export default function DateTimeField({
  value,
  onChange,
  mode = "datetime",
  timeZone,
  isClearable,
  containerStyle,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { locale, formatDate, formatDateTime } = useFormat();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const formatValue = mode === "date" ? formatDate : formatDateTime;

  function commitDate(date: Date): void {
    const zonedDate = timeZone ? new TZDate(date, timeZone) : date;
    const roundedDate = mode === "date" ? startOfDay(zonedDate) : startOfMinute(date);
    setSheetDate(null);
    onChange(new Date(roundedDate.getTime()).toISOString());
  }

  function openAndroidPicker(pickerMode: "date" | "time", date: Date): void {
    DateTimePickerAndroid.open({
      mode: pickerMode,
      value: date,
      timeZoneName: timeZone,
      // Android has no combined picker, so the time dialog follows the date dialog.
      onValueChange: (_event, pickedDate) =>
        pickerMode === "date" && mode === "datetime"
          ? openAndroidPicker("time", pickedDate)
          : commitDate(pickedDate),
    });
  }

  function openPicker(): void {
    const date = value ? new Date(value) : new Date();
    if (Platform.OS === "android") openAndroidPicker("date", date);
    else setSheetDate(date);
  }

  return (
    <View style={containerStyle}>
      <PickerButton
        {...fieldProps}
        icon="calendar-outline"
        valueLabel={value ? formatValue(value, timeZone) : undefined}
        onPress={openPicker}
      />
      {isClearable && value ? (
        <Button
          variant="text"
          label={t("actions.clear")}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      ) : null}
      {sheetDate && (
        <Sheet
          isVisible
          title={fieldProps.label}
          onClose={() => setSheetDate(null)}
          footer={<Button label={t("actions.done")} onPress={() => commitDate(sheetDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={sheetDate}
            locale={locale}
            timeZoneName={timeZone}
            themeVariant={isDark ? "dark" : "light"}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clearButton: { alignSelf: "flex-end" }, picker: { alignSelf: "center" } });
