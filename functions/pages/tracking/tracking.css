:root {
  --accent: var(--info);
  --accent-tint: var(--info-tint);
}

main,
ol {
  display: grid;
  gap: 12px;
}

main {
  padding: 8px var(--gutter) 32px;
}

h3 {
  font-size: 1.0625rem;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--hairline);
}

::-webkit-progress-bar {
  background: none;
}

::-webkit-progress-value {
  background: var(--accent);
}

::-moz-progress-bar {
  background: var(--accent);
}

img {
  width: 100%;
  height: 120px;
  margin-top: 4px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: #ffffff;
  object-fit: contain;
}

.headline {
  font-size: 1.75rem;
  line-height: 1.2;
}

.arrival {
  font-size: 1.375rem;
  font-weight: 800;
}

.wrap {
  flex-wrap: wrap;
  justify-content: space-between;
}

.section {
  display: grid;
  gap: 4px;
  margin-top: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}

.stop {
  border-left: 4px solid var(--tone);
}

.stop > .facts {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.badge {
  padding: 4px 10px;
  border-radius: 20px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 800;
}

.footnote {
  text-align: center;
}

@media (max-width: 17.5em) {
  .headline,
  .arrival {
    font-size: 1.125rem;
  }

  h3 {
    font-size: 1rem;
  }
}
