/** A name, what is sent, and what the phone must show. Real Kannel is held to them too. */
export const SMS_CASES = [
	["marks that a URL or a page would eat", "<b>it's</b> 5% & +1 @ $ _ [x]"],
	["accents, Cyrillic and emoji", "Tür 🚗 Привет a+b"],
	["a backtick, which GSM lacks", "a`b"],
	["160 plain characters", "x".repeat(160)],
	["161 plain characters", "x".repeat(161), `${"x".repeat(157)}...`],
	["80 characters that count twice", "[".repeat(80)],
	["81 characters that count twice", "[".repeat(81), `${"[".repeat(78)}...`],
	["70 Unicode characters", "é".repeat(70)],
	["71 Unicode characters", "é".repeat(71), `${"é".repeat(69)}…`],
	["emoji at the cut", "🚗".repeat(36), `${"🚗".repeat(34)}…`],
	["a joined emoji at the cut", `${"é".repeat(66)}👩‍🔧`, `${"é".repeat(66)}…`],
	["Unicode only past the cut", `${"x".repeat(100)}é`, `${"x".repeat(100)}...`],
].map(([name, sent, shown = sent]) => ({ name, sent, shown }));
