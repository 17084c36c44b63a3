html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* The rules up to .system-ui give react-native-web's controls a phone's look and size. */
:is(input, textarea, select, div:not([role])):focus {
  outline: none;
}

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100% !important;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    top: 2px;
    left: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    box-shadow: 0 1px 3px #0004 !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px !important;
  }
}

.system-ui {
  display: contents;
  color: #fff;
  font:
    15px/1.4 PlusJakartaSans-SemiBold,
    sans-serif;

  button,
  select {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

/* Black on a light screen and white on a dark one. A mask gives the shape. */
.status-bar::before,
.status-icon,
.home-indicator {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar,
.home-indicator {
  position: fixed;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--top-inset);
  padding: 0 8% 0 11%;

  &::before {
    content: attr(data-time);
    margin-right: auto;
    color: transparent;
    -webkit-mask: linear-gradient(#000, #000) text;
  }
}

.status-icon {
  width: 18px;
  height: 15px;
  mask: center / contain no-repeat;
}

.home-indicator {
  inset: auto calc(50% - 66px) 8px;
  height: 5px;
  border-radius: 3px;
}

.other-app {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: var(--top-inset) 20px 40px;
  background: linear-gradient(#2b3445, #12161f);
  text-align: center;
  overflow-wrap: anywhere;

  main {
    display: grid;
    flex: 1;
    align-content: center;
    gap: 12px;
  }

  h1 {
    font-size: 20px;
    font-weight: normal;
  }

  img {
    display: block;
    width: 56px;
    margin: 0 auto 4px;
  }

  nav {
    display: flex;
    gap: 12px;
  }

  label,
  nav button {
    display: flex;
    flex: auto;
    justify-content: center;
    padding: 15px 16px;
    border-radius: 16px;
    background: #3a4457;
  }

  label {
    justify-content: space-between;
  }

  select {
    background: #3a4457;
  }
}

.launcher {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 20px 4px;
  font-size: 12px;
}

.notifications {
  position: fixed;
  inset: var(--top-inset) 10px auto;
  display: grid;
  gap: 6px;
}

.notification {
  display: grid;
  grid-template-columns: 1fr 48px;
  border-radius: 20px;
  background: #2b3445;
  box-shadow: 0 8px 24px #0005;

  button:first-child {
    padding: 12px 0 12px 18px;
    font-size: 13px;
    text-align: left;
  }

  b {
    display: block;
    font:
      15px/1.5 PlusJakartaSans-Bold,
      sans-serif;
  }
}

/* Phones position glyphs at subpixels. Desktop hinting spaces words unevenly. */
* {
  text-rendering: geometricPrecision;
}
