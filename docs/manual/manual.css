/* print.ts defines the colour variables from the app's theme. */
@font-face {
  font-family: 'Noto Sans JP';
  src: url('../../node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf');
}
@font-face {
  font-family: 'Noto Sans JP';
  font-weight: 700;
  src: url('../../node_modules/@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf');
}
@font-face {
  font-family: Icons;
  src: url('../../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf');
}
@page {
  size: A4;
  margin: 0;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
html {
  font: 10.5pt/1.7 'Noto Sans JP';
  color: var(--text);
  line-break: strict;
  text-wrap: pretty;
  text-rendering: geometricPrecision;
}
html:lang(en) {
  line-height: 1.55;
}
:lang(ja) :is(li, td, th, p) {
  word-break: auto-phrase;
}
a {
  color: inherit;
  text-decoration: none;
}
h1 {
  font-size: 22pt;
  line-height: 1.45;
}
h2 {
  margin-bottom: 2.5mm;
  padding-bottom: 1mm;
  border-bottom: 0.4mm solid var(--primarySoft);
  font-size: 12pt;
}
.icon {
  font: 1em Icons;
}
.label {
  margin: 0 0.3mm;
  padding: 0 1mm;
  border-radius: 1mm;
  background: var(--primaryTint);
  color: var(--primary);
  font-size: 0.95em;
  font-weight: 700;
  white-space: nowrap;
}
.reference {
  color: var(--primary);
  text-decoration: underline;
  white-space: nowrap;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 5mm;
  width: 210mm;
  height: 297mm;
  padding: 12mm 15mm 0;
  border-top: 3mm solid var(--primary);
  overflow: hidden;
  break-inside: avoid;
}
.part {
  display: flex;
  align-items: center;
  gap: 2mm;
  color: var(--primary);
  font-weight: 700;
}
.lead {
  color: var(--textSecondary);
  font-size: 10.5pt;
}
footer {
  display: flex;
  gap: 6mm;
  margin-top: auto;
  padding-bottom: 9mm;
  color: var(--textMuted);
  font-size: 8.5pt;
}
footer a {
  margin-left: auto;
}
footer b {
  color: var(--primary);
}
aside {
  display: flex;
  align-items: baseline;
  gap: 3mm;
  padding: 3mm 4mm;
  border-radius: 3mm;
  background: var(--warningTint);
}
aside > .icon {
  color: var(--warningStrong);
}
aside .label {
  background: var(--surface);
}

/* The figures take the height that the text leaves, and share one image height. */
.figures {
  display: flex;
  flex: 1 0 72mm;
  align-items: center;
  justify-content: space-evenly;
  border-radius: 4mm;
  background: var(--surfaceMuted);
  container-type: size;
}
figure {
  width: calc(var(--ratio) * min(100cqh - 14mm, (100cqw - (var(--count) + 1) * 4mm) / var(--total-ratio)));
  padding-top: 2mm;
}
figure img {
  display: block;
  width: 100%;
  border: 0.7mm solid var(--signageBackground);
  border-radius: 3mm;
}
figcaption {
  display: flex;
  justify-content: center;
  margin-top: 1.5mm;
  color: var(--textSecondary);
  font-size: 8.5pt;
  white-space: nowrap;
}

main {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 5mm 8mm;
}
.wide {
  grid-column: 1 / -1;
}
li {
  position: relative;
  padding-left: 7.5mm;
  list-style: none;
}
li + li {
  margin-top: 1.8mm;
}
ol li::before {
  content: counter(list-item);
  position: absolute;
  top: calc(0.5lh - 2.5mm);
  left: 0;
  width: 5.2mm;
  border-radius: 50%;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 8.5pt;
  font-weight: 700;
  line-height: 5.2mm;
  text-align: center;
}
ul li {
  padding-left: 4.5mm;
}
ul li::before {
  content: '';
  position: absolute;
  top: calc(0.5lh - 0.7mm);
  left: 0.6mm;
  width: 1.6mm;
  height: 1.6mm;
  border-radius: 50%;
  background: var(--primarySoft);
}
table {
  width: 100%;
  margin-top: -2.5mm;
  border-collapse: collapse;
}
th,
td {
  padding: 1.3mm 0;
  border-bottom: 0.2mm solid var(--border);
  text-align: left;
  vertical-align: top;
}
th {
  width: 30%;
  padding-right: 4mm;
}
.page:not(:has(.figures)) main {
  flex: 1;
  grid-template-rows: 1fr auto;
}
.page:not(:has(.figures)) .wide {
  display: grid;
  grid-template-rows: auto 1fr;
}
.page:not(:has(.figures)) :is(th, td) {
  vertical-align: middle;
}

nav {
  display: grid;
  flex: 1;
  grid-template-columns: 1fr 1fr;
  align-content: space-evenly;
  gap: 5mm 10mm;
}
nav h2 {
  display: flex;
  align-items: center;
  gap: 2.5mm;
  margin: 0;
  color: var(--primary);
}
nav a {
  display: flex;
  justify-content: space-between;
  padding: 1.9mm 0;
  border-bottom: 0.2mm solid var(--border);
  font-size: 10.5pt;
}
.tabs {
  display: flex;
  padding: 4mm 0;
  border-radius: 3mm;
  background: var(--surfaceMuted);
  font-size: 8.5pt;
}
.tabs div {
  display: grid;
  flex: 1;
  justify-items: center;
}
.tabs .icon {
  margin-bottom: 1.5mm;
  color: var(--primary);
  font-size: 16pt;
}
.tabs b {
  font-size: 10.5pt;
}

.cover {
  gap: 0;
  padding: 24mm 18mm 20mm;
  background: var(--primary);
  color: var(--onPrimary);
}
.logo {
  width: 34mm;
  margin-left: -7mm;
}
.name {
  font-size: 54pt;
  font-weight: 700;
  line-height: 1.2;
}
.subtitle {
  margin-top: 2mm;
  font-size: 26pt;
  font-weight: 700;
}
.tagline {
  margin-top: 3mm;
  font-size: 14pt;
}
.devices {
  position: relative;
  margin: auto 0;
  padding-bottom: 14mm;
}
.devices img {
  display: block;
  width: 154mm;
  border: 2.5mm solid var(--signageBackground);
  border-radius: 6mm;
}
.devices img + img {
  position: absolute;
  right: 0;
  bottom: 0;
  width: 48mm;
  border-width: 1.8mm;
}
.audience {
  font-size: 11pt;
}
