<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="light dark" />
		<title>Roadside</title>
		<style>
			html {
				background: #f0ede7;
				color: #6d6359;
			}
			@media (prefers-color-scheme: dark) {
				html {
					background: #060b18;
					color: #8a9ab5;
				}
			}
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			/* What shows on a slow connection until the app has arrived. */
			#root:empty::after {
				content: "Roadside is loading…";
				margin: auto;
				font:
					600 16px system-ui,
					sans-serif;
			}
		</style>
	</head>
	<body>
		<noscript>Roadside needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
