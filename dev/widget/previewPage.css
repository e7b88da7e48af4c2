/* A phone draws widgets in its system font. Onest has similar proportions on every machine. */
@font-face {
  font-family: Onest;
  font-weight: 400;
  src: url('@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf');
}

@font-face {
  font-family: Onest;
  font-weight: 600 700;
  src: url('@expo-google-fonts/onest/600SemiBold/Onest_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
}

body {
  margin: 24px;
  background: #c8ccd4;
  font:
    13px/1.22 Onest,
    sans-serif;
}

iframe {
  display: none;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, 364px);
  gap: 24px;
  max-width: 1140px;
}

figure {
  margin: 0;
}

figcaption {
  margin-bottom: 6px;
  color: #3f3f46;
}

a {
  color: inherit;
  text-decoration: none;
}

img {
  object-fit: cover;
}

.widget {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 24px;
}

/* In tinted mode iOS replaces the container background and desaturates the images. */
.tinted > div {
  background-color: #2b2447 !important;
}

.tinted img {
  filter: grayscale(1);
}
