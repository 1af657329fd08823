:root {
  --page: #f3f4f5;
  --card: #fff;
  --inset: #f7f8f9;
  --divider: #00000010;
  --text: #1a1c20;
  --muted: #555d6d;
  --positive-tint: #edfaf6;
  --positive-text: #075445;
  --critical-tint: #fdf0f0;
  --critical-text: #921708;
  --warning-tint: #fff7de;
  --warning-text: #4f3e1f;
  --informative-tint: #eff6ff;
  --informative-text: #0b4596;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #000;
    --card: #16171b;
    --inset: #1d2025;
    --divider: #ffffff17;
    --text: #f3f4f5;
    --muted: #dcdee3;
    --positive-tint: #202926;
    --positive-text: #93e5c0;
    --critical-tint: #322323;
    --critical-text: #f8c5c3;
    --warning-tint: #302819;
    --warning-text: #e5d49b;
    --informative-tint: #202742;
    --informative-text: #b9d7fb;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 832px;
  margin: 0 auto;
  padding: 0 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

h1 {
  font-size: 28px;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 18px;
}

footer {
  display: grid;
  gap: 4px;
  padding: 8px 20px 0;
  break-inside: avoid;
}

.muted {
  color: var(--muted);
  font-size: 13px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 60px;
  padding: 0 4px;
  font-size: 20px;
}

.brand .muted {
  margin-left: auto;
  font-size: 14px;
}

.card {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
  scroll-margin-top: 12px;
}

.badge {
  display: inline-block;
  flex: none;
  padding: 0 8px;
  border-radius: 6px;
  background: var(--informative-tint);
  color: var(--informative-text);
  font-size: 12px;
  font-weight: 700;
  line-height: 24px;
}

.badge.approved,
.badge.passed,
.badge.accepted {
  background: var(--positive-tint);
  color: var(--positive-text);
}

.badge.flagged,
.badge.error {
  background: var(--critical-tint);
  color: var(--critical-text);
}

.badge.needs_retake,
.badge.retake_requested,
.callout {
  background: var(--warning-tint);
  color: var(--warning-text);
}

.callout {
  margin-top: 8px;
  padding: 14px;
  border-radius: 12px;
  font-size: 14px;
}

.summary h1 {
  margin: 10px 0 2px;
}

.date {
  color: var(--muted);
}

.people {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 8px;
  margin-top: 16px;
}

.people div {
  padding: 14px;
  border-radius: 12px;
  background: var(--inset);
}

.people strong {
  line-height: 26px;
}

.room-index {
  margin: 8px 0 -8px;
}

.room-index a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: inherit;
  text-decoration: none;
}

.room-index a + a {
  border-top: 1px solid var(--divider);
}

.room-index .muted {
  flex: 1 0 auto;
  text-align: right;
}

.unavailable {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}

.unavailable svg {
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--warning-tint);
  fill: none;
  stroke: var(--warning-text);
  stroke-width: 2.4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.unavailable h1 {
  font-size: 22px;
}

.unavailable p {
  max-width: 340px;
  font-size: 14px;
}
