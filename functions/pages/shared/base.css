:root {
  --background: #f8fafc;
  --card: #ffffff;
  --text: #1f2933;
  --secondary-text: #56606b;
  --hairline: #e2e8f0;
  --control-border: #7b8794;
  --on-accent: #ffffff;
  --info: #1d4ed8;
  --info-tint: #e8f1ff;
  --success: #0a6e42;
  --success-tint: #e4f4ec;
  --warning: #7a4b00;
  --warning-tint: #fff3d6;
  --danger: #b42318;
  --danger-tint: #fdecea;
  --gutter: max(16px, 50vw - 320px);
  /* Text that does not scroll stops at 150%. */
  --bar-font-size: min(1rem, 24px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --card: #1e1e1e;
    --text: #e6e8ea;
    --secondary-text: #b0b0b0;
    --hairline: #333333;
    --control-border: #808890;
    --on-accent: #121212;
    --info: #4dabf7;
    --info-tint: #1a2838;
    --success: #3dd68c;
    --success-tint: #1a2e24;
    --warning: #ffc94d;
    --warning-tint: #3a2e12;
    --danger: #ff8a80;
    --danger-tint: #3b1d1b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: var(--bar-font-size);
  font-weight: 800;
}

h2 {
  font-size: 1.125rem;
  font-weight: 800;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

:focus-visible,
.language:focus-within {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px var(--gutter);
  background: linear-gradient(var(--accent-tint), var(--background));
}

.mark {
  flex: none;
  width: 40px;
  border-radius: 10px;
  background: #0b1f3a;
  stroke: #ffffff;
  stroke-width: 2.5;
  stroke-linecap: round;
}

.road {
  stroke: #3dd68c;
  stroke-width: 4.4;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.language {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 4px;
  min-height: 48px;
  padding: 0 8px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--card);
  font-weight: 700;
}

.language select {
  position: absolute;
  inset: -1px;
  width: calc(100% + 2px);
  font-size: 1rem;
  opacity: 0;
  cursor: pointer;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.small {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.label {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: var(--card);
}

.facts {
  display: grid;
  gap: 4px;
  white-space: pre-line;
}

.neutral {
  --tone: var(--secondary-text);
  --tone-tint: var(--hairline);
}

.info {
  --tone: var(--info);
  --tone-tint: var(--info-tint);
}

.success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

.warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}

.banner {
  padding: 8px var(--gutter);
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 600;
}

header .small,
.language,
.banner {
  font-size: calc(0.875 * var(--bar-font-size));
}

.expired {
  justify-items: center;
  padding: 32px 20px;
  text-align: center;
}

.expired .icon {
  width: 56px;
  height: 56px;
  padding: 12px;
  border-radius: 50%;
  background: var(--warning-tint);
  color: var(--warning);
}

@media (max-width: 22em) {
  .brand-name {
    display: none;
  }
}

/* Large text or zoom leaves few characters per line. */
@media (max-width: 17.5em) {
  main {
    hyphens: auto;
  }

  h2 {
    font-size: 1rem;
  }

  .mark,
  .language span {
    display: none;
  }

  .language,
  .card {
    padding-inline: 12px;
  }
}
