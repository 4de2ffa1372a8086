module.exports = {
	name: "Roadside",
	slug: "roadside",
	scheme: "roadside",
	userInterfaceStyle: "automatic",
	experiments: { baseUrl: "/app" },
	web: { bundler: "metro", output: "single" },
	extra: {
		apiUrl: process.env.API_URL,
		hasMapsKey: Boolean(process.env.ANDROID_MAPS_KEY),
	},
};
