/* The fonts that the native projects bundle. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: RobotoSlab-SemiBold;
  src: url('../../assets/fonts/RobotoSlab-SemiBold.ttf');
}
@font-face {
  font-family: RobotoMono-Regular;
  src: url('../../assets/fonts/RobotoMono-Regular.ttf');
}
@font-face {
  font-family: RobotoMono-Bold;
  src: url('../../assets/fonts/RobotoMono-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Phones fall back to a system font for Myanmar. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../node_modules/@expo-google-fonts/noto-sans-myanmar/400Regular/NotoSansMyanmar_400Regular.ttf');
  unicode-range: U+1000-109F;
}
@font-face {
  font-family: RobotoMono-Regular;
  src: url('../../node_modules/@expo-google-fonts/noto-sans-myanmar/400Regular/NotoSansMyanmar_400Regular.ttf');
  unicode-range: U+1000-109F;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../node_modules/@expo-google-fonts/noto-sans-myanmar/600SemiBold/NotoSansMyanmar_600SemiBold.ttf');
  unicode-range: U+1000-109F;
}
@font-face {
  font-family: RobotoSlab-SemiBold;
  src: url('../../node_modules/@expo-google-fonts/noto-sans-myanmar/600SemiBold/NotoSansMyanmar_600SemiBold.ttf');
  unicode-range: U+1000-109F;
}
