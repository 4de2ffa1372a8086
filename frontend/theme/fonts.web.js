import latinExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";

// The browser fetches a file only when the page shows a character in its range.
for (const [file, unicodeRange] of [
	[latin, "U+0-FF, U+2000-206F, U+20AC, U+2212"],
	[latinExtended, "U+100-2BA, U+1E00-1E9F, U+20A0-20AB, U+20AD-20C0"],
]) {
	const traits = { weight: "100 900", display: "swap", unicodeRange };
	document.fonts.add(new FontFace("Inter", `url(${file})`, traits));
}

export const font = weight => ({
	fontFamily: "Inter, system-ui, sans-serif",
	fontWeight: String(weight),
});

export const useFontsSettled = () => true;
