main:has(.poster) {
  padding: 0;
  overflow: hidden;
  border-radius: 24px;
}
.poster svg {
  display: block;
  width: 100%;
  height: clamp(168px, 50vw, 260px);
}
.poster.over {
  opacity: 0.45;
}
.moment {
  padding: 20px clamp(16px, 5vw, 28px) 8px;
}
.moment h1 {
  margin-bottom: 20px;
  font-size: min(1.875rem, 13vw);
  font-weight: 800;
  letter-spacing: -0.02em;
}
.moment .activity {
  margin-bottom: 4px;
  color: light-dark(#874a00, #f7c27a);
  font-weight: 600;
}
.fact {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.35;
}
.fact strong {
  display: block;
  font-weight: 600;
}
.fact strong::first-letter {
  text-transform: uppercase;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: light-dark(#fdebcf, #3a2d17);
  color: light-dark(#874a00, #f7c27a);
  font-size: 20px;
  font-weight: 800;
}
.tile.pin::before {
  content: '';
  width: 7px;
  height: 7px;
  border: 5px solid;
  border-radius: 50% 50% 50% 0;
  rotate: -45deg;
  translate: 0 -2px;
}
.moment .description {
  margin-top: 20px;
  white-space: pre-line;
}
.moment .seats {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  margin-top: 20px;
  font-weight: 600;
}
.seats i {
  width: 18px;
  height: 18px;
  border: 1.5px solid var(--soft);
  border-radius: 50%;
}
.seats i:last-of-type {
  margin-right: 4px;
}
.seats .taken {
  border-color: #f2a33a;
  background: #f2a33a;
}
.moment .button {
  margin-bottom: 12px;
  background: #f2a33a;
  color: #1f2430;
}
.moment .soft {
  font-size: 0.9375rem;
}
.moment .button + p {
  text-align: center;
}
