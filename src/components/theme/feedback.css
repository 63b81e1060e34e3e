.tone-neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}

.tone-good {
  background: var(--good-tint);
  color: var(--good);
}

.tone-waiting {
  background: var(--waiting-tint);
  color: var(--waiting);
}

.tone-bad {
  background: var(--bad-tint);
  color: var(--bad);
}

.pill {
  display: inline-block;
  flex: none;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius);
  font-size: 0.875rem;
}

.notice strong {
  font-size: 0.9375rem;
}

.notice > .icon {
  margin-top: 1px;
}

.notice .button.plain {
  margin: -4px -8px -12px;
  color: inherit;
  text-align: start;
  text-decoration: underline;
  text-underline-offset: 4px;
}

.notice > .button.plain {
  flex: none;
  margin: -12px -4px;
}

.notice summary {
  width: fit-content;
  margin-block: -8px -12px;
  padding-block: 14px;
  font-weight: 600;
  cursor: pointer;
}

.notice details p {
  overflow-wrap: anywhere;
}

.strip {
  display: block;
  width: 100%;
  font-size: 0.8125rem;
  font-weight: 500;
}

.strip.sandbox {
  background: var(--neutral-tint);
  color: var(--neutral);
}

.strip-line {
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: var(--column);
  min-height: 32px;
  margin-inline: auto;
  padding: 4px var(--gutter);
}

button.strip .strip-line {
  min-height: var(--target);
}

button.strip:active {
  background: var(--hairline);
}

.strip .icon {
  font-size: 1rem;
}

.strip u {
  font-weight: 700;
  text-underline-offset: 4px;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px var(--gutter);
  text-align: center;
}

.empty > .icon {
  margin-bottom: 4px;
  padding: 16px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 2rem;
}

.skeleton {
  display: grid;
  gap: 24px;
  padding: 20px var(--gutter);
}

.skeleton > div::before,
.skeleton > div::after {
  content: '';
  display: block;
  width: 70%;
  height: 14px;
  border-radius: 7px;
  background: var(--neutral-tint);
}

.skeleton > div::after {
  width: 40%;
  margin-top: 10px;
}

/* Doubled, to outweigh the styles that Ionic scopes to its own classes. */
ion-alert.question.question {
  --max-width: 340px;
  --width: calc(100% - 48px);
  --backdrop-opacity: 0.5;
}

.question.question .alert-wrapper {
  border-radius: 16px;
}

.question.question .alert-title {
  font-size: 1.125rem;
  font-weight: 700;
}

.question.question .alert-message {
  padding-bottom: 8px;
  color: var(--quiet);
  font-size: 0.9375rem;
  white-space: pre-line;
}

.question.question .alert-radio-group {
  flex: none;
}

.question.question .alert-radio-group [aria-checked] .alert-radio-label {
  color: var(--text);
  white-space: normal;
}

.question.question .alert-button {
  min-height: var(--target);
  border-radius: var(--radius);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.5;
  text-transform: none;
}

.question.question .alert-button-role-destructive {
  color: var(--bad);
}

ion-toast {
  --background: var(--text);
  --color: var(--ground);
  --border-radius: var(--radius);
  --box-shadow: none;
  --max-width: 480px;
  /* Above the main action and the tab bar. */
  margin-top: -124px;
  font-size: 0.9375rem;
}

ion-toast::part(wrapper),
ion-toast::part(container) {
  pointer-events: none;
}

ion-toast::part(button) {
  min-height: var(--target);
  color: var(--ground);
  font-size: inherit;
  font-weight: 700;
  letter-spacing: 0;
  text-decoration: underline;
  text-transform: none;
  text-underline-offset: 4px;
  pointer-events: auto;
}

#tap-shield {
  position: fixed;
  /* Above Ionic's overlays, whose toasts start at 60000. */
  z-index: 100000;
  inset: 0;
  cursor: pointer;
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
}

ion-toast::part(message) {
  line-height: 1.5;
}

/* What index.html shows until the app's script has run. */
.starting {
  padding-top: 72px;
}
