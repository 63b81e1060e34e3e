:root {
  color-scheme: light dark;
  --brand: #14233f;
  --on-brand: #fff;
  --brand-tint: #e3e8f2;
  --panel: #14233f;
  --on-panel: #fff;
  --on-panel-quiet: #c2cce0;
  --on-panel-good: #7adba4;
  --on-panel-bad: #ffa79e;
  --ground: #f2f4f7;
  --card: #fff;
  --hairline: #dde1e8;
  --outline: #858fa1;
  --text: #11182a;
  --quiet: #535d70;
  --pressed: rgb(20 35 63 / 9%);
  --good: #0b6b3a;
  --good-tint: #e1f3e8;
  --waiting: #7a4b00;
  --waiting-tint: #fdf0d5;
  --bad: #b3261e;
  --bad-tint: #fce8e6;
  --neutral: #3d475a;
  --neutral-tint: #e6eaf0;
  --avatar-tone: 62% 87%;

  --radius: 12px;
  --gutter: 16px;
  --target: 48px;
  --column: 640px;

  --ion-font-family: system-ui, -apple-system, Roboto, 'Noto Sans Devanagari', sans-serif;
  --ion-background-color: var(--ground);
  --ion-text-color: var(--text);
  --ion-color-primary: var(--brand);
  --ion-color-primary-rgb: 20, 35, 63;
  --ion-color-primary-contrast: var(--on-brand);
  --ion-overlay-background-color: var(--card);
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #b9ccf2;
    --on-brand: #0c1526;
    --brand-tint: #24314b;
    --panel: #1d2f52;
    --ground: #0b0f17;
    --card: #161c28;
    --hairline: #2a3242;
    --outline: #667188;
    --text: #eef1f6;
    --quiet: #a3adbf;
    --pressed: rgb(185 204 242 / 12%);
    --good: #7adba4;
    --good-tint: #12301f;
    --waiting: #f2c56b;
    --waiting-tint: #372a0c;
    --bad: #ffa79e;
    --bad-tint: #3d1714;
    --neutral: #c5cddb;
    --neutral-tint: #252d3d;
    --avatar-tone: 36% 30%;

    --ion-color-primary-rgb: 185, 204, 242;
    --ion-text-color-rgb: 238, 241, 246;
    --ion-backdrop-opacity: 0.6;
  }
}
