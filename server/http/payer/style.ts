export const STYLE = `
:root{color-scheme:light dark;--brand:#14233F;--on-brand:#FFF;--panel:#14233F;--ground:#F2F4F7;
--card:#FFF;--line:#DDE1E8;--text:#11182A;--quiet:#535D70;--good:#0B6B3A;--good-tint:#E1F3E8;
--wait:#7A4B00;--wait-tint:#FDF0D5;--bad:#B3261E;--bad-tint:#FCE8E6}
@media(prefers-color-scheme:dark){:root{--brand:#B9CCF2;--on-brand:#0C1526;--panel:#1D2F52;
--ground:#0B0F17;--card:#161C28;--line:#2A3242;--text:#EEF1F6;--quiet:#A3ADBF;--good:#7ADBA4;
--good-tint:#12301F;--wait:#F2C56B;--wait-tint:#372A0C;--bad:#FFA79E;--bad-tint:#3D1714}}
*{box-sizing:border-box;margin:0}
body{max-width:480px;margin:auto;padding:0 16px 24px;background:var(--ground);color:var(--text);
font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
a{color:var(--brand);font-weight:600}
header{display:flex;align-items:center;gap:8px;color:var(--quiet);font-weight:600}
header svg{width:24px;height:24px;border-radius:6px;padding:3px;background:var(--panel)}
header a{margin-left:auto;padding:12px 0 12px 24px}
main,form,section,.stack{display:grid;grid-template-columns:minmax(0,1fr);gap:12px}
main:focus{outline:0}
h1{font-size:1.25rem;line-height:1.4}
h2{font-size:1rem}
section>h2{margin-top:8px}
.panel,.card,.note{border-radius:12px;padding:16px}
.panel{gap:0;background:var(--panel);color:#FFF}
.panel strong{font-size:2rem;line-height:1.3}
.panel .small{color:#D3DCEE}
.panel .figure{margin-top:12px}
.bar{width:100%;height:8px;margin:16px 0 6px;border-radius:4px;background:#FFFFFF38;fill:#7ADBA4}
strong,dd,b{font-variant-numeric:tabular-nums}
.card{background:var(--card)}
dl.card,ul.card{padding:4px 16px;list-style:none}
dl div,.row{display:flex;justify-content:space-between;align-items:baseline;gap:0 16px;padding:10px 0}
dl div{flex-wrap:wrap}
dl div+div,li+li{border-top:1px solid var(--line)}
dt{color:var(--quiet)}
dd{margin-left:auto;font-weight:600;text-align:right}
.row b{flex:none;font-size:1.125rem}
.row .small{display:block}
.small{color:var(--quiet);font-size:.875rem}
.late{color:var(--bad)}
.pill{display:inline-block;border-radius:12px;padding:2px 10px;font-size:.875rem;font-weight:600}
summary{cursor:pointer;list-style:none}
summary::-webkit-details-marker{display:none}
summary u{color:var(--brand)}
li dl.card{margin-bottom:12px;border-radius:8px;padding:0 12px;background:var(--ground);font-size:.875rem}
details.card{padding:0 16px}
details.card>summary{display:flex;justify-content:space-between;gap:16px;padding:12px 0;font-weight:600}
details.card>summary::after{content:'+';color:var(--quiet)}
details.card[open]>summary::after{content:'−'}
details.card>p{padding-bottom:16px}
details.card .card{padding:0}
.more{display:block;padding:12px 0;text-align:center}
.centred{text-align:center}
.centred svg,.centred img{display:block;width:min(100%,240px);margin:auto;border-radius:8px}
.centred strong{font-size:1.5rem}
.mark{width:64px;margin:16px auto 0;border-radius:50%;font-size:2rem;line-height:64px}
.note{padding:12px 16px}
.note div{display:flex;gap:12px;margin-top:8px}
.good{background:var(--good-tint);color:var(--good)}
.wait{background:var(--wait-tint);color:var(--wait)}
.bad{background:var(--bad-tint);color:var(--bad)}
.sticky{position:sticky;bottom:0;margin-bottom:-24px;padding:8px 0 16px;background:var(--ground)}
.apps{grid-template-columns:1fr 1fr}
details>.apps{margin-top:12px}
button,.button{display:block;width:100%;min-height:48px;padding:11px;border:1px solid var(--brand);
border-radius:12px;background:var(--brand);color:var(--on-brand);font:600 1rem/1.5 system-ui,sans-serif;
text-align:center;text-decoration:none;cursor:pointer}
.plain{border-color:currentColor;background:none;color:var(--brand)}
button:active,.button:active,summary:active,button:disabled{opacity:.7}`;
