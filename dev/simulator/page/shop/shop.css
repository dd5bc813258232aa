/* A customer's website has its own look, so this page does not use the design tokens. */
body {
  max-width: 1120px;
  margin: 0 auto;
  padding: 0 24px 96px;
  font:
    16px/1.6 'Inter Variable',
    'IBM Plex Sans Arabic',
    sans-serif;
  color: #2e2113;
  background: #faf4ea;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 80px;
}

a {
  color: inherit;
}

strong,
h1,
h2 {
  font:
    400 26px/1.2 Georgia,
    'IBM Plex Sans Arabic',
    serif;
}

h1 {
  margin: 0 0 16px;
  font-size: clamp(36px, 5vw, 56px);
}

h3 {
  margin: 10px 0 0;
  font-size: 16px;
  font-weight: 600;
}

p {
  max-width: 420px;
  margin: 0;
  color: #6b5a45;
}

img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
}

.hero {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  align-items: center;
  gap: 32px;
}

.products {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 20px;
}
