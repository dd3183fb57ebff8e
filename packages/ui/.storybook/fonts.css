/* The families of theme/font-assets.ts, whose `require` calls only Metro resolves. */

@font-face {
  font-family: "IBMPlexSans_400Regular";
  src: url("@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf");
}

@font-face {
  font-family: "IBMPlexSans_500Medium";
  src: url("@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf");
}

@font-face {
  font-family: "IBMPlexSans_600SemiBold";
  src: url("@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf");
}

@font-face {
  font-family: "IBMPlexSans_700Bold";
  src: url("@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf");
}

@font-face {
  font-family: "IBMPlexSansThai_400Regular";
  src: url("@expo-google-fonts/ibm-plex-sans-thai/400Regular/IBMPlexSansThai_400Regular.ttf");
}

@font-face {
  font-family: "IBMPlexSansThai_500Medium";
  src: url("@expo-google-fonts/ibm-plex-sans-thai/500Medium/IBMPlexSansThai_500Medium.ttf");
}

@font-face {
  font-family: "IBMPlexSansThai_600SemiBold";
  src: url("@expo-google-fonts/ibm-plex-sans-thai/600SemiBold/IBMPlexSansThai_600SemiBold.ttf");
}
