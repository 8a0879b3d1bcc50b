/* The family names are the PostScript names, by which iOS selects a font. */
@font-face { font-family: CommitMono-Regular; src: url("../../assets/fonts/CommitMono-Regular.otf"); }
@font-face { font-family: CommitMono-Bold; src: url("../../assets/fonts/CommitMono-Bold.otf"); }
@font-face { font-family: DepartureMono-Regular; src: url("../../assets/fonts/DepartureMono-Regular.otf"); }
