export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: light-dark(#fff, #0f0f10);
  --surface: light-dark(#f1f2f4, #242527);
  --text: light-dark(#111214, #f2f2f3);
  --secondary: light-dark(#5d6168, #a9adb4);
  --link: light-dark(#0b57d0, #8ab4f8);
}
* { box-sizing: border-box; scrollbar-width: none; }
body { margin: 0; background: var(--background); color: var(--text); font: 15px/1.35 Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
a { display: block; color: inherit; text-decoration: none; }
h1, h2, p { margin: 12px 14px; }
h1 { font-size: 19px; }
h2 { font-size: 16px; }
small { display: block; color: var(--secondary); font-size: 13px; }
header { display: flex; align-items: center; justify-content: space-between; height: 48px; padding: 0 14px; border-bottom: 1px solid var(--surface); }
main { flex: 1; padding-bottom: 12px; }
footer { position: sticky; bottom: 0; display: flex; border-top: 1px solid var(--surface); background: var(--background); }
footer > * { flex: auto; }
html { scroll-padding-bottom: 60px; }
form, .mock-fields { display: grid; gap: 10px; margin: 12px 14px; }
input, textarea { width: 100%; padding: 11px 14px; border: 0; border-radius: 12px; background: var(--surface); color: inherit; font: inherit; }
::placeholder { color: var(--secondary); }
button { padding: 0; border: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
video { display: block; width: 100%; aspect-ratio: 16 / 9; background: #000; }

.mock-layout { display: flex; flex-direction: column; min-height: 100vh; }
.mock-sign-in main { padding: 32px 10px; text-align: center; }
.mock-label { padding: 3px; background: var(--surface); color: var(--secondary); font-size: 11px; text-align: center; }
.mock-logo { display: flex; align-items: center; gap: 7px; font-size: 18px; font-weight: 700; letter-spacing: -0.4px; }
.mock-logo::before { content: ''; width: 18px; height: 18px; border-radius: 6px; background: var(--accent); }
.mock-account, .mock-chip { padding: 6px 12px; border-radius: 16px; background: var(--surface); font-size: 13px; }
.mock-chips { display: flex; gap: 8px; margin: 8px 14px 12px; }
.mock-tab { display: block; padding: 15px 4px; font-size: 13px; font-weight: 600; text-align: center; white-space: nowrap; cursor: pointer; }
.mock-block { display: block; margin-bottom: 8px; }
.mock-link { margin: 8px 14px; color: var(--link); }
.mock-note { color: var(--secondary); font-size: 13px; }
.mock-error { color: light-dark(#b42318, #ffa8a0); font-size: 13px; }
.mock-button { padding: 10px 16px; border-radius: 20px; background: var(--accent); color: #fff; font-weight: 600; }
.mock-banner { display: flex; align-items: center; justify-content: space-between; padding: 8px 14px; background: var(--surface); }
.mock-description { margin: 4px 14px 12px; padding: 1px 0 4px; border-radius: 12px; background: var(--surface); }
.mock-message { width: fit-content; padding: 9px 14px; border-radius: 18px; background: var(--surface); }

.mock-image {
  background:
    radial-gradient(circle at 74% 30%, #fff9 7%, transparent 7.5%),
    radial-gradient(70% 55% at 20% 100%, hsl(var(--hue) 40% 30%) 99%, transparent),
    radial-gradient(70% 45% at 85% 100%, hsl(var(--hue) 40% 44%) 99%, transparent),
    linear-gradient(hsl(var(--hue) 55% 62%), hsl(calc(var(--hue) + 45) 70% 80%));
}
.mock-photo { aspect-ratio: 16 / 9; }
article p { margin-top: 0; }
.mock-row { display: flex; align-items: center; gap: 12px; padding: 10px 14px; }
.mock-avatar { flex: none; width: 38px; aspect-ratio: 1; border-radius: 50%; }
.mock-creator { font-size: 19px; }
.mock-creator .mock-avatar { width: 68px; }
.mock-grid { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6px; margin: 8px 14px; }
.mock-tile { position: relative; display: block; overflow: hidden; border-radius: 10px; cursor: pointer; }
.mock-tile .mock-image { aspect-ratio: 2 / 3; }
.mock-tile span { position: absolute; inset: auto 0 0; padding: 20px 8px 8px; background: linear-gradient(transparent, #000c); color: #fff; font-size: 12px; text-align: left; }

.mock-pager { height: calc(100vh - 130px); overflow-y: scroll; scroll-snap-type: y mandatory; background: #000; color: #fff; --secondary: #ddd; }
.mock-slide { position: relative; height: 100%; scroll-snap-align: start; }
.mock-slide video { height: 100%; aspect-ratio: auto; object-fit: cover; }
.mock-slide .mock-row { position: absolute; bottom: 8px; }
.mock-viewer { position: fixed; inset: 0; background: #000; }
.mock-viewer .mock-pager { height: 100%; }
.mock-viewer > button { position: absolute; top: 12px; left: 12px; }
`;
