:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #141e33);
  --control: light-dark(#ecf0f6, #1d2942);
  --secondary: light-dark(#566070, #9facc2);
  --primary: light-dark(#003470, #9cc2ff);
  --primary-container: light-dark(#e3ecfa, #1a2f55);
}

body {
  margin: 0;
  background: light-dark(#dde4ee, #060a14);
  color: light-dark(#111827, #f1f5fb);
  font:
    13px/1.4 Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

main {
  display: flex;
  align-items: safe center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

#phone {
  flex: none;
  width: 390px;
  height: clamp(568px, 100dvh - 56px, 844px);
  border: 11px solid #0b0d12;
  border-radius: 56px;
  outline: 2px solid #0b0d12;
  outline-offset: -12px;
  background: #003470;
  box-shadow:
    0 0 0 2px #59616f,
    0 30px 60px -20px #0a112080;
}

#controls {
  flex: 0 1 620px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
}

h1 {
  margin: 0;
  font-size: 22px;
  letter-spacing: -0.4px;
}

h1 + p {
  margin: 2px 0 14px;
  color: var(--secondary);
}

.sections {
  columns: 280px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 7px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}

h2 {
  margin: 0;
  font-size: 14px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  color: var(--secondary);
}

select,
input,
button {
  box-sizing: border-box;
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 9px;
  background: var(--control);
  font: inherit;
}

select {
  width: 150px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button {
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.5;
  cursor: default;
}

@media (width < 780px) {
  #controls {
    display: none;
  }
}

@media (width < 500px) {
  #phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
    outline: none;
    box-shadow: none;
  }
}
