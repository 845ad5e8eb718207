import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "./createFormatters";

const formattersByLanguage = new Map<string, Formatters>();

function getFormatters(language: string): Formatters {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function useFormat(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
