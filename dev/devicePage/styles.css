body {
  margin: 0;
  background: #14110e;
  color: #f1e9da;
  font:
    14px Inter-Regular,
    sans-serif;
  color-scheme: dark;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 24px 0;
}
h1 {
  margin: 0 0 8px;
  font: 24px Fraunces-SemiBold;
}
.phone,
.panel {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-content: flex-start;
  gap: 24px;
  padding: 24px;
  border-radius: 48px;
  background: #000;
  box-shadow: 0 0 0 1px #383027;
}
.phone {
  width: 364px;
  height: 794px;
  padding-top: 48px;
}
.home {
  background: linear-gradient(160deg, #c9b79a, #8b8f84 55%, #46555c);
}
.lock {
  gap: 0 16px;
  background: linear-gradient(#1b2540, #4c4463 62%, #b9805f);
  color: #fff;
}
.lock p {
  width: 100%;
  margin: 0;
  text-align: center;
}
.system-date {
  padding-top: 32px;
  font: 20px Inter-Medium;
}
.system-time {
  font: 96px Inter-Medium;
}
.lock .notification {
  display: grid;
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 18px;
  background: #0006;
  text-align: left;
}
.app-link {
  display: grid;
  place-items: center;
  width: 170px;
  border-radius: 22px;
  background: #f6f1e7;
  color: #211c15;
  font: 19px Fraunces-SemiBold;
  text-decoration: none;
}
.widget {
  position: relative;
  overflow: hidden;
  isolation: isolate;
  border-radius: 22px;
}
.lock .widget {
  border-radius: 0;
}
.widget > *,
.widget img {
  position: absolute;
}
.seconds {
  display: grid;
  place-content: center;
  font-variant-numeric: lining-nums tabular-nums;
}
.seconds span {
  text-box: trim-both cap alphabetic;
}
.controls {
  display: grid;
  gap: 12px;
  width: 320px;
  padding: 24px 8px;
}
.controls label,
.controls p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.controls :is(select, button, [type="datetime-local"]) {
  min-height: 32px;
  font: inherit;
}
.controls select {
  width: 170px;
}
.controls button {
  flex-grow: 1;
}
