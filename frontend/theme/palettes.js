const withAlpha = (hex, share) =>
	hex +
	Math.round(share * 255)
		.toString(16)
		.padStart(2, "0");

const channels = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

const mix = (hex, ground, share) => {
	const under = channels(ground);
	const mixed = channels(hex).map((value, at) =>
		Math.round(value * share + under[at] * (1 - share)),
	);
	return `rgb(${mixed.join(", ")})`;
};

/**
 * A tone is a colour for text and icons (`ink`), with a background and border to match.
 * `wash` is the tint on a card's colour, for large areas: on the warm page a tint turns muddy.
 */
const toneOf = (ink, card) => ({
	ink,
	tint: withAlpha(ink, 0.08),
	wash: mix(ink, card, 0.08),
	edge: withAlpha(ink, 0.18),
});

const palette = (dark, colors) => ({
	dark,
	colors: { fill: "#1A6BFF", onFill: "#FFFFFF", ...colors },
	tones: Object.fromEntries(
		["blue", "green", "amber", "red", "muted"].map(name => [
			name,
			toneOf(colors[name], colors.card),
		]),
	),
	shadow: `0px 4px 10px ${colors.shade}`,
});

export const day = palette(false, {
	page: "#F0EDE7",
	card: "#FFFFFF",
	input: "#F7F4EF",
	well: "#E7E2DA",
	text: "#1B1916",
	muted: "#6D6359",
	border: "#E2DDD6",
	inputBorder: "#8C8278",
	dashes: "#CBC3B8",
	blue: "#155AD9",
	green: "#096B4B",
	amber: "#8F5700",
	star: "#C97A00",
	red: "#B8241A",
	shade: withAlpha("#5C4A3A", 0.08),
	scrim: withAlpha("#1B1916", 0.45),
	map: {
		land: "#F0EDE7",
		water: "#D9E8F7",
		shore: "#C3D7EC",
		border: "#B9AFA3",
		tag: "#FFFFFF",
		tagEdge: "#D5CEC4",
		guess: "#C77700",
	},
});

export const night = palette(true, {
	page: "#060B18",
	card: "#0D1424",
	input: "#0A1020",
	well: "#1A2338",
	text: "#FFFFFF",
	muted: "#8A9AB5",
	border: withAlpha("#FFFFFF", 0.07),
	inputBorder: "#5A6A87",
	dashes: "#2A3650",
	blue: "#60A5FA",
	green: "#34D399",
	amber: "#F59E0B",
	star: "#F59E0B",
	red: "#F87171",
	shade: withAlpha("#000000", 0.25),
	scrim: withAlpha("#000000", 0.65),
	map: {
		land: "#131D33",
		water: "#060B18",
		shore: "#22304F",
		border: "#46567A",
		tag: "#263452",
		tagEdge: "#36456A",
		guess: "#C77700",
	},
});
