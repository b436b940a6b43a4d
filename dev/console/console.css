:root {
  color-scheme: light dark;
  --border: light-dark(#d3dbd8, #2a3331);
  --muted: light-dark(#4e5f5a, #9fb0ab);
  --primary: light-dark(#2c6355, #8cc5b4);
}
body {
  max-width: 1100px;
  margin: 0 auto;
  padding: 12px;
  font:
    15px/1.4 system-ui,
    sans-serif;
  background: light-dark(#f4f6f5, #111514);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 12px;
}
section {
  margin-bottom: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: light-dark(#fff, #181d1c);
}
h1 {
  font-size: 20px;
}
h2,
h3 {
  margin: 0 0 6px;
  font-size: 16px;
}
p,
label {
  margin: 0 0 8px;
  color: var(--muted);
}
form,
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
label {
  display: grid;
  flex: 1 1 45%;
  margin: 0;
}
a,
button,
input,
select {
  min-width: 0;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  font: inherit;
}
a,
button {
  background: none;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
article {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}
pre {
  margin-top: 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
