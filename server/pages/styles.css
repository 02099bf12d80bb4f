@font-face {
  font-family: Nunito;
  font-weight: 600;
  font-display: swap;
  src: url(Nunito_600SemiBold.ttf);
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url(Nunito_800ExtraBold.ttf);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--color-background);
  color: var(--color-text);
}

body {
  max-width: 1120px;
  margin-inline: auto;
  padding: var(--space-md);
  font:
    600 1.125rem/1.4 Nunito,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
h4,
strong,
dt,
a {
  color: inherit;
  font-weight: 800;
}

h1 {
  font-size: clamp(2rem, 9vw, 3.25rem);
  line-height: 1.1;
}

h2 {
  font-size: clamp(1.625rem, 7vw, 2rem);
  line-height: 1.1;
}

h3,
h4 {
  font-size: 1.375rem;
  line-height: 1.2;
}

img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

a:active {
  opacity: 0.7;
}

dt {
  padding-top: var(--space-sm);
  border-top: 1px solid var(--color-backgroundStrong);
}

dd {
  padding-bottom: var(--space-sm);
}

dd,
.summary,
footer {
  color: var(--color-textSubtle);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-block: var(--space-xl);
}

footer a {
  padding: var(--space-sm);
}

.cover {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding-block: var(--space-md) var(--space-lg);
  text-align: center;
  text-wrap: balance;
}

.cover img {
  height: clamp(210px, 30vw, 320px);
}

.button,
.number {
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-onPrimary);
  font-weight: 800;
}

.brand {
  color: var(--color-textSubtle);
  font-size: 0.9375rem;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.button {
  padding: var(--space-sm) var(--space-md);
  font-size: 0.9375rem;
  text-decoration: none;
}

.number {
  display: inline-grid;
  place-items: center;
  width: 1.7em;
  height: 1.7em;
  margin-right: var(--space-xxs);
}

nav {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: var(--space-sm);
  scroll-margin: var(--space-md);
}

nav a {
  display: grid;
  grid-template-rows: auto 1fr;
  padding: var(--space-xxs);
  border-radius: var(--radius-tile);
  background: var(--color-surface);
  box-shadow: var(--shadow-control);
  font-size: 0.875rem;
  line-height: 1.1;
  text-align: center;
  text-decoration: none;
}

nav span {
  align-self: center;
  padding-block: var(--space-xs);
}

.picture {
  height: 170px;
  padding: var(--space-sm);
  border-radius: var(--radius-tile);
}

nav .picture {
  height: 84px;
  padding: var(--space-xxs);
  border-radius: var(--radius-chip);
}

.chapter {
  margin-top: var(--space-xl);
}

/* The negative margin covers the shadows of the cards that scroll below. */
.chapter > header {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  margin-inline: calc(-1 * var(--space-md));
  padding: var(--space-xs) var(--space-md);
  background: var(--color-background);
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
  gap: var(--space-md);
  margin-top: var(--space-md);
}

.card {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  padding: var(--space-xs);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-control);
  scroll-margin: 4.5rem;
  break-inside: avoid;
}

.wide {
  grid-column: 1 / -1;
}

.wide .picture {
  height: 230px;
}

.text,
.experiment {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-sm) var(--space-sm);
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  margin-bottom: auto;
  font-size: 0.9375rem;
  list-style: none;
}

.facts li {
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-surfaceMuted);
}

/* Extends the touch target to 44 px without changing the layout. */
.facts a {
  padding-block: var(--space-sm);
}

.note {
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-chip);
  background: var(--color-background);
  font-size: 1rem;
}

.note strong,
h4 small {
  display: block;
  color: var(--color-textSubtle);
  font-size: 0.9375rem;
}

.experiment {
  border-radius: var(--radius-tile);
  background: var(--color-successSoft);
}

.experiment h4 {
  text-align: center;
}

.experiment img {
  height: 160px;
}

.experiment .note {
  background: var(--color-surface);
}

.experiment ol {
  display: grid;
  gap: var(--space-xs);
  padding-left: var(--space-xl);
}

.experiment li::marker {
  font-weight: 800;
}

.theme-parent body {
  max-width: 680px;
}

.theme-parent .cover img {
  height: 170px;
}

.group h2 {
  padding: var(--space-lg) var(--space-md) var(--space-xs);
  font-size: 1.25rem;
}

.group dl {
  padding: var(--space-xxs) var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-group);
  background: var(--color-surface);
}

.group dt:first-child {
  border: 0;
}

.group dd {
  font-size: 1rem;
}

@media (min-width: 760px) {
  .wide {
    grid-template: auto / minmax(0, 2fr) minmax(0, 3fr);
    gap: var(--space-sm);
  }

  .wide .picture {
    display: flex;
    align-items: center;
    height: auto;
  }

  .wide .picture img {
    height: 300px;
  }

  .wide .text {
    justify-content: center;
  }
}

@media (min-width: 1060px) {
  nav {
    grid-template-columns: repeat(9, minmax(0, 1fr));
  }
}

@media print {
  nav,
  footer,
  .button {
    display: none;
  }

  .chapter {
    break-before: page;
  }
}
