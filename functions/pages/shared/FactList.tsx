import type { JSX } from "preact";

export default function FactList({ facts }: { facts: string[] }): JSX.Element | null {
  if (facts.length === 0) return null;
  return (
    <ul className="facts">
      {facts.map((fact, index) => (
        <li key={index}>{fact}</li>
      ))}
    </ul>
  );
}
