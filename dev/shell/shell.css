.shell {
  --accent: #7c3aed;
  --surface: light-dark(#ffffff, #18181b);
  --fill: light-dark(#f1f1f3, #2a2a2f);
  --line: light-dark(#e4e4e7, #2f2f35);
  --text-muted: light-dark(#63636c, #a1a1aa);
  color-scheme: light dark;
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: radial-gradient(
    circle at 35% 40%,
    light-dark(#e6ddfb, #261a45),
    light-dark(#f4f4f5, #0c0c0f) 70%
  );
  color: light-dark(#09090b, #fafafa);
  font:
    14px/20px Figtree_500Medium,
    sans-serif;
}

.phone {
  flex: none;
  padding: 11px;
  border-radius: 56px;
  background: #111114;
  box-shadow:
    0 0 0 2px #45454d,
    0 30px 70px #1e0a4650;
}

.phone-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  overflow: hidden;
  border-radius: 45px;
  background-color: var(--surface);
}

.phone iframe {
  width: 390px;
  height: 844px;
  border: 0;
}

.phone-camera {
  width: 96px;
  height: 24px;
  margin: 10px 0 4px;
  border-radius: 12px;
  background: #000000;
}

.phone-home-bar {
  width: 130px;
  height: 5px;
  margin: 10px 0 8px;
  border-radius: 3px;
  background: #8a8a93;
}

.phone-lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #09090b;
  color: #a1a1aa;
  font-size: 18px;
}
