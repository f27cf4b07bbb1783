@font-face {
  font-family: Heading;
  src: url('/preview/heading.ttf');
}
@font-face {
  font-family: Text;
  src: url('/preview/text.ttf');
}
@font-face {
  font-family: Icons;
  src: url('/preview/icons.ttf');
}

:root {
  --surface: #1a1a25;
  --raised: #2a2a38;
  --border: rgb(255 255 255 / 8%);
  --text: #f5f5f7;
  --text-secondary: #b4b4c0;
  --accent: #7c3aff;
  --cyan: #2ee0f5;
  /* dev/public/index.html selects the safe-area insets from the height. */
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 40px);
  color-scheme: dark;
}
:root[data-screen-size='small'] {
  --phone-width: 320px;
  --phone-height: 568px;
}
:root[data-screen-size='large'] {
  --phone-width: 430px;
  --phone-height: 932px;
}

body {
  display: flex;
  min-height: 100vh;
  margin: 0;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: radial-gradient(70% 90% at 35% 0%, #241a45, #101017);
  color: var(--text);
  font: 13px/18px Text;
}

.phone {
  display: grid;
  flex: none;
  width: var(--phone-width);
  height: var(--phone-height);
  margin-block: 12px;
  overflow: hidden;
  border: 8px solid #000;
  border-radius: calc(var(--phone-height) / 16);
  background: #06060a;
  box-shadow:
    0 0 0 1.5px #3a3a48,
    0 30px 80px rgb(0 0 0 / 55%);
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  width: 354px;
  height: min(860px, 100vh - 24px);
  overflow-y: auto;
  scrollbar-width: thin;
}
header {
  margin: 4px 0 16px;
}
h1 {
  margin: 0;
  font: 24px/32px Heading;
}
.note {
  margin: 0;
  color: var(--text-secondary);
}

.section {
  margin-bottom: 8px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
summary {
  display: flex;
  padding: 12px 16px;
  align-items: center;
  justify-content: space-between;
  font: 15px/20px Heading;
  cursor: pointer;
}
summary::after {
  content: '';
  width: 6px;
  height: 6px;
  border: solid var(--text-secondary);
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}
.section[open] > summary::after {
  rotate: 45deg;
}
.section-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 0 16px 16px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.field {
  display: flex;
  min-height: 28px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.text-field {
  display: flex;
  align-items: end;
  gap: 6px;
}
.text-field label {
  display: grid;
  flex: 1;
  gap: 4px;
}

button,
select,
input[type='text'] {
  box-sizing: border-box;
  min-width: 0;
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 16px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}
select {
  border-right: 8px solid transparent;
}
button:enabled {
  cursor: pointer;
}
button:enabled:hover {
  filter: brightness(1.25);
}
button:enabled:active {
  background: var(--accent);
}
button:disabled {
  opacity: 0.45;
}
:focus-visible {
  outline: 2px solid var(--cyan);
  outline-offset: -2px;
}

input[role='switch'] {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  appearance: none;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px 22px no-repeat #454556;
  cursor: pointer;
  transition: background 0.15s;
}
input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

@media (max-width: 819px) {
  aside {
    display: none;
  }
  .phone {
    width: 100vw;
    height: 100dvh;
    margin: 0;
    border: 0;
    border-radius: 0;
  }
}
