.has-dev-panel {
  overflow: hidden;
  background: #0f0f14;
}

/* The transform makes the body the containing block of modals, which keeps them inside the phone. */
.has-dev-panel body {
  height: calc(100% - 24px);
  margin-top: 24px;
  overflow: visible;
  transform: translate(0);
}
.has-dev-panel #root {
  overflow: clip;
}

.dev-toggle {
  position: absolute;
  top: -24px;
  width: 100%;
  height: 24px;
  color: #d6d8e4;
  font:
    600 12px system-ui,
    sans-serif;
}

.dev-panel {
  position: absolute;
  inset: 0;
  z-index: 10000;
  display: none;
  flex-direction: column;
  gap: 12px;
  padding: 12px;
  overflow-y: auto;
  background: #0f0f14;
  color: #f2f3f8;
  color-scheme: dark;
  font:
    14px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}
.dev-panel[data-open="true"] {
  display: flex;
}
.dev-panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: #1c1d25;
}
.dev-panel h2 {
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.dev-panel :is(h2, p, small, pre) {
  color: #a9aec2;
}
.dev-panel [role="alert"] {
  color: #ff8a8f;
}
.dev-panel button,
.dev-panel ::file-selector-button {
  min-height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: #30323e;
  color: #d3bfff;
  font: inherit;
  cursor: pointer;
}
.dev-panel button:hover {
  background: #3a3c4a;
}
.dev-panel button:disabled {
  opacity: 0.5;
}
.dev-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.dev-buttons button {
  flex-grow: 1;
  text-transform: capitalize;
}
.dev-panel summary {
  cursor: pointer;
  overflow-wrap: anywhere;
}
.dev-panel small {
  display: block;
  font-size: 12px;
}
.dev-panel pre {
  margin: 8px 0;
  padding: 12px;
  border-radius: 10px;
  background: #0f0f14;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (min-width: 860px) {
  .has-dev-panel body {
    width: 390px;
    height: min(100% - 32px, 880px);
    margin: 16px 0 0 calc(50% - 407px);
    border-radius: 20px;
    box-shadow: 0 0 0 1px #3a3c4a;
  }
  .has-dev-panel #root {
    border-radius: 20px;
  }
  .dev-toggle {
    display: none;
  }
  .dev-panel {
    left: calc(100% + 24px);
    display: flex;
    width: 400px;
    padding: 0;
  }
}
