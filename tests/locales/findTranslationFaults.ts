const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(value, path = []) {
  if (typeof value === "string") return [[path.join("."), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

function listPlaceholders(text, ignoredName) {
  const names = [...text.matchAll(/\{\{?-?\s*(\w+)[^}]*\}/g)].map((match) => match[1]);
  return [...new Set(names)]
    .filter((name) => name !== ignoredName)
    .sort()
    .join(", ");
}

/** Maps each key that `language` needs, with its own plural forms, to the English text. */
function listExpectedTexts(english, language) {
  const texts = new Map(flattenTexts(english));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    [...texts].flatMap(([key, text]) => {
      if (!PLURAL_SUFFIX.test(key) || key.endsWith("_zero")) return [[key, text]];
      const stem = key.replace(PLURAL_SUFFIX, "");
      return pluralCategories.map((category) => [
        `${stem}_${category}`,
        texts.get(`${stem}_${category}`) ?? texts.get(`${stem}_other`) ?? text,
      ]);
    }),
  );
}

export function findTranslationFaults(english, translation, language) {
  const expectedTexts = listExpectedTexts(english, language);
  const texts = new Map(flattenTexts(translation));
  const faults = [...texts.keys()].filter((key) => !expectedTexts.has(key)).map((key) => `${key} is unknown`);
  for (const [key, englishText] of expectedTexts) {
    // A singular form may spell out its count.
    const ignoredName = key.endsWith("_one") ? "count" : null;
    const expectedPlaceholders = listPlaceholders(englishText, ignoredName);
    if (!texts.get(key)?.trim()) faults.push(`${key} is missing`);
    else if (listPlaceholders(texts.get(key), ignoredName) !== expectedPlaceholders)
      faults.push(`${key} must have the placeholders [${expectedPlaceholders}]`);
  }
  return faults;
}
