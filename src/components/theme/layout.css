ion-app {
  padding: var(--ion-safe-area-top, 0) var(--ion-safe-area-right, 0) 0 var(--ion-safe-area-left, 0);
  background: var(--ground);
}

.stage {
  position: relative;
  flex: 1;
}

.stage .ion-page {
  background: var(--ground);
}

.column {
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
  padding-inline: var(--gutter);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.screen-body {
  padding-block: 4px calc(24px + var(--bottom-inset));
  overflow-anchor: none;
}

/* The tab bar clears the home bar by itself. */
:root {
  --bottom-inset: var(--ion-safe-area-bottom, 0px);
}

ion-tabs {
  --bottom-inset: 0px;
}

.ion-page > :is(header, footer) {
  position: relative;
  z-index: 10;
  width: 100%;
}

.ion-page > header {
  border-bottom: 1px solid transparent;
}

.ion-page > header[data-scrolled='true'] {
  border-color: var(--hairline);
}

.top-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 56px;
}

.top-bar h1 {
  font-size: 1.375rem;
  font-weight: 700;
}

.top-bar.pushed h1,
.top-bar h2 {
  font-size: 1.125rem;
}

.back-arrow {
  align-items: center;
  display: flex;
  flex: none;
  margin-inline-start: -12px;
}

.top-bar > .icon-button:last-child {
  margin-inline-end: -12px;
}

.top-bar-note {
  visibility: hidden;
  max-width: 36%;
  font-size: 0.8125rem;
  text-align: end;
}

.ion-page > header[data-scrolled='true'] .top-bar-note {
  visibility: visible;
}

.tools {
  display: grid;
  gap: 8px;
  padding-bottom: 8px;
}

.card {
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--card);
}

.card.padded {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: var(--gutter);
}

.section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 8px;
}

.section-head {
  display: flex;
  align-items: center;
  gap: 8px;
}

.section-head .button {
  margin: -12px -8px;
}

.step {
  scroll-margin-top: 8px;
}

.step-number {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.5rem;
  height: 1.5rem;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 700;
}

.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.pair > * {
  flex: 1 1 7.5rem;
  min-width: 0;
}

/* For a long label beside a short one. */
.pair.uneven > * {
  flex-basis: auto;
}

.pair:empty {
  display: none;
}

.action-bar {
  padding-block: 8px calc(8px + var(--bottom-inset));
  border-top: 1px solid var(--hairline);
  background: var(--card);
}

.action-bar > .column {
  display: grid;
  gap: 8px;
}

.send-line {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 0.8125rem;
}

.send-line strong {
  display: block;
  font-size: 0.9375rem;
}

.send-line .button {
  min-width: 5.5rem;
  max-width: 45%;
  font-size: 1rem;
}

ion-tab-bar {
  --background: var(--card);
  --border: 1px solid var(--hairline);
  --color: var(--quiet);
  --color-selected: var(--brand);
  height: 3.75rem;
}

ion-tab-button {
  --padding-start: 0;
  --padding-end: 0;
  max-width: calc(var(--column) / 4);
  letter-spacing: 0;
}

ion-tab-button .icon {
  margin: 2px 0;
  padding: 4px 16px;
  border-radius: 16px;
  font-size: 1.25rem;
}

.tab-name {
  max-width: 100%;
  margin-bottom: 2px;
}

ion-tab-button.tab-selected {
  font-weight: 700;
}

ion-tab-button.tab-selected .icon {
  background: var(--brand-tint);
}

ion-modal.sheet {
  --width: 100%;
  --max-width: var(--column);
  --height: auto;
  --border-radius: 16px 16px 0 0;
  --backdrop-opacity: 0.5;
  --background: var(--ground);
  --border-width: 1px 0 0;
  --border-style: solid;
  --border-color: var(--hairline);
  align-items: flex-end;
}

.sheet-frame {
  display: flex;
  flex-direction: column;
  max-height: 88vh;
}

.sheet-body {
  padding-bottom: calc(var(--gutter) + var(--bottom-inset));
  overflow-y: auto;
}

.sheet-body > * {
  flex: none;
}

/* As tall from the start as it can grow, so that nothing in it moves as the amount is typed. */
.sheet-body > form:has(.sheet-action) {
  min-height: calc(88vh - 6rem);
}

.sheet-action {
  position: sticky;
  bottom: calc(-1 * (var(--gutter) + var(--bottom-inset)));
  display: grid;
  gap: 8px;
  margin-top: auto;
  margin-bottom: calc(-1 * (var(--gutter) + var(--bottom-inset)));
  padding-block: 8px calc(var(--gutter) + var(--bottom-inset));
  background: var(--ground);
}

.welcome {
  display: grid;
  gap: 8px;
  padding-block: 24px 12px;
}

.welcome h2 {
  font-size: 1.625rem;
  line-height: 1.4;
}

.brand-mark {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 16px;
}

@media (min-width: 720px) {
  ion-modal.sheet {
    --max-width: 420px;
    --border-radius: 16px;
    align-items: center;
  }
}
