:root {
  color-scheme: light dark;
  accent-color: light-dark(#0a5c45, #6fd9b0);
  background: light-dark(#d9dfdb, #0a0d0c);
  font:
    14px/20px system-ui,
    sans-serif;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
}

iframe {
  flex: none;
  width: 393px;
  height: clamp(568px, 100vh - 48px, 852px);
  border: 10px solid light-dark(#121615, #39413e);
  border-radius: 54px;
}

aside {
  box-sizing: border-box;
  width: 340px;
  max-height: 100vh;
  padding: 20px;
  overflow: auto;
  border-radius: 20px;
  background: light-dark(#fff, #232927);
}

h1 {
  margin: 0;
  font-size: 20px;
}

h2 {
  margin: 20px 0 4px;
  font-size: 12px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
  opacity: 0.7;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}

p {
  margin: 0;
  overflow-wrap: anywhere;
}

menu {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 4px 0 0;
  padding: 0;
}

button,
select {
  min-width: 120px;
  height: 30px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e9eceb, #363d3a);
  font: inherit;
}

@media (max-width: 600px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }

  aside {
    display: none;
  }
}
