.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target);
  padding: 4px 16px;
  border-radius: var(--radius);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: break-word;
}

.button ion-spinner {
  flex: none;
  width: 20px;
  height: 20px;
  color: inherit;
}

.button.main {
  background: var(--brand);
  color: var(--on-brand);
}

.button.tonal {
  background: var(--brand-tint);
  color: var(--brand);
}

.button.danger {
  background: var(--bad-tint);
  color: var(--bad);
}

.button.plain {
  padding-inline: 8px;
  color: var(--brand);
}

.pair > .button {
  padding-inline: 8px;
  font-size: 0.9375rem;
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: 50%;
}

.icon-button .icon {
  font-size: 1.5rem;
}

.menu-item .icon {
  font-size: 1.5rem;
}

.menu-item:disabled,
.button:disabled,
.icon-button:disabled {
  opacity: 0.45;
}

.button:active:not(:disabled) {
  opacity: 0.75;
}

.icon-button:active,
.button.plain:active,
button.row:active {
  background: var(--pressed);
}

@media (hover: hover) {
  .icon-button:hover,
  .button.plain:hover:not(:disabled),
  button.row:hover {
    background: var(--pressed);
  }
}

.choice {
  display: flex;
  flex-wrap: wrap;
}

.choice label {
  position: relative;
  display: grid;
  min-height: var(--target);
  font-size: 0.9375rem;
}

.choice input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.choice span {
  display: grid;
  place-items: center;
  font-weight: 500;
  text-align: center;
  overflow-wrap: normal;
}

.choice input:checked + span {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}

.choice input:active + span {
  opacity: 0.75;
}

.choice input:disabled + span {
  opacity: 0.45;
}

.choice input:focus-visible + span {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.choice.chips {
  column-gap: 8px;
  margin-block: -4px;
}

.chips span {
  min-width: var(--target);
  margin-block: 4px;
  padding-inline: 12px;
  border: 1px solid var(--outline);
  border-radius: 20px;
}

.choice.segments {
  border-radius: var(--radius);
  background: var(--neutral-tint);
}

.segments label {
  flex: 1 1 auto;
  font-size: 0.875rem;
}

.segments span {
  margin: 4px;
  padding-inline: 2px;
  border-radius: 9px;
}

.top-bar .segments span {
  padding-inline: 10px;
}

ion-toggle {
  --track-background: var(--outline);
  --track-background-checked: var(--brand);
  --handle-background: var(--card);
  --handle-background-checked: var(--on-brand);
  --handle-box-shadow: none;
  --handle-width: 22px;
  --handle-height: 22px;
  --handle-spacing: 3px;
  --border-radius: 14px;
  flex: 1;
}

ion-toggle::part(track) {
  width: 48px;
  height: 28px;
}

ion-toggle::part(label) {
  white-space: normal;
}

.agree {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target);
}

.agree input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--brand);
}
