html {
  font-family: var(--ion-font-family);
}

body {
  line-height: 1.5;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
dl,
dd,
ul,
ol {
  margin: 0;
  padding: 0;
}

ul,
ol {
  list-style: none;
}

h2 {
  font-size: 1rem;
  font-weight: 700;
}

/* Ionic's reset sets a line height of 1, which clips Devanagari vowel signs. */
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  line-height: 1.5;
}

button {
  background: none;
  text-align: start;
}

a {
  color: var(--brand);
}

.icon {
  display: inline-block;
  flex: none;
  box-sizing: content-box;
  width: 1em;
  height: 1em;
  font-size: 1.25rem;
  pointer-events: none;
}

.icon svg {
  display: block;
  fill: currentColor;
  stroke: currentColor;
}

/* Ionicons' drawings rely on these two. */
.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.two-lines {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
  font-weight: 400;
}

.centred {
  text-align: center;
}

.amount {
  flex: none;
  font-size: 1.125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.amount.large {
  max-width: 100%;
  font-size: 2rem;
  line-height: 1.35;
}

.text-good {
  color: var(--good);
}

.text-waiting {
  color: var(--waiting);
}

.text-bad {
  color: var(--bad);
}

.text-quiet {
  color: var(--outline);
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
