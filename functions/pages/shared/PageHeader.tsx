import type { JSX } from "preact";
import { useEffect } from "preact/hooks";
import type { View } from "../../src/links/views";
import Icon from "./Icon";

type Props = {
  view: View<{ title: string }, { reference: string }>;
  subtitle?: string;
  onLanguageChange: (language: string) => void;
};

export default function PageHeader({ view, subtitle, onLanguageChange }: Props): JSX.Element {
  const { language, languageNames, frameLabels, labels, content } = view;
  const title = content ? `Tallyway · ${content.reference}` : "Tallyway";

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  return (
    <header>
      <svg className="mark" viewBox="0 0 40 40" aria-hidden="true">
        <path d="M12 11v18M17.3 11v18M22.7 11v18M28 11v18" />
        <path className="road" d="M8.5 26l23-12" />
      </svg>
      <div className="grow">
        <h1>
          {content && <span className="brand-name">Tallyway · </span>}
          {content?.reference ?? title}
        </h1>
        <p className="small">{subtitle ?? labels.title}</p>
      </div>
      <div className="language">
        <Icon name="globe" />
        <span aria-hidden="true">{languageNames[language]?.slice(0, 3)}</span>
        <select
          aria-label={frameLabels.language}
          value={language}
          onChange={(event) => onLanguageChange(event.currentTarget.value)}
        >
          {Object.entries(languageNames).map(([code, name]) => (
            <option key={code} value={code} lang={code}>
              {name}
            </option>
          ))}
        </select>
      </div>
    </header>
  );
}
