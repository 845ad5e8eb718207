:root {
  --accent: var(--success);
  --accent-tint: var(--success-tint);
}

.page {
  position: fixed;
  inset: 0;
  background: var(--background);
  color: var(--text);
}

.page,
.conversation,
.scroll,
.stack {
  display: flex;
  flex-direction: column;
}

.conversation {
  border-top: 1px solid var(--hairline);
  flex: 1;
  min-height: 0;
}

.scroll {
  flex: 1;
  gap: 8px;
  padding: 8px var(--gutter) 12px;
  overflow: auto;
  outline-offset: -2px;
}

.scroll > * {
  flex: none;
}

.stack {
  gap: 8px;
}

.log {
  margin-top: auto;
}

.bubble {
  align-self: flex-start;
  max-width: 86%;
  padding: 8px 12px;
  border: 1px solid var(--hairline);
  border-radius: 14px 14px 14px 4px;
  background: var(--card);
  white-space: pre-line;
}

.bubble.driver {
  align-self: flex-end;
  border-color: transparent;
  border-radius: 14px 14px 4px;
  background: var(--accent-tint);
}

.bubble.staff {
  border-color: var(--info);
  background: var(--info-tint);
}

img {
  display: block;
  max-width: 100%;
  height: 160px;
  border-radius: 10px;
  object-fit: contain;
}

.prompt {
  border-left: 4px solid var(--accent);
}

.prompt li {
  padding-top: 4px;
  border-top: 1px solid var(--hairline);
}

.refused {
  border-left: 4px solid var(--danger);
}

.refused img {
  height: 80px;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choices > * {
  flex: 1 1 40%;
  min-width: min(100%, 9rem);
  min-height: 52px;
}

button,
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 6px 12px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--card);
  color: var(--accent);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

.row > button {
  flex: none;
}

button:active,
.button:active,
button:disabled {
  opacity: 0.7;
}

.main,
.filled {
  border: 0;
  background: linear-gradient(135deg, transparent, #00000024) var(--accent);
  color: var(--on-accent);
}

button.main {
  flex-basis: 100%;
  width: 100%;
  min-height: 56px;
  border-radius: 16px;
  font-weight: 800;
}

.square {
  width: 48px;
  padding: 0;
}

.toolbar {
  padding: 8px var(--gutter);
  background: var(--card);
  box-shadow: 0 0 0 1px var(--hairline);
  font-size: var(--bar-font-size);
}

input[type="text"],
textarea {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font:
    1rem system-ui,
    sans-serif;
  resize: vertical;
}

::placeholder {
  color: var(--secondary-text);
}

.field {
  display: grid;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 700;
}

.checkbox {
  min-height: 48px;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}

dialog {
  padding: 0;
  border: 0;
}

canvas {
  width: 100%;
  height: 180px;
  border-radius: 10px;
  box-shadow: 0 0 0 1px var(--control-border);
}

.signature-hint {
  flex-wrap: wrap;
}

.signature-hint p {
  flex-basis: 9rem;
}
