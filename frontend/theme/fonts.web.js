import latin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";

// One file holds every weight. Letters that it lacks are drawn in the system's font.
document.fonts.add(
	new FontFace("Inter", `url(${latin})`, { weight: "100 900", display: "swap" }),
);

export const font = weight => ({
	fontFamily: "Inter, system-ui, sans-serif",
	fontWeight: String(weight),
});

export const useFontsSettled = () => true;
