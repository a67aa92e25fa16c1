/* Paper stays white in the dark theme: transparent images and unpainted pages assume it. */
.sheet {
  position: relative;
  width: 100%;
  background: white;
}
.sheet canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
