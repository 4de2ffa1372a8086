<!doctype html>
<html lang="en">
	<meta charset="utf-8" />
	<meta name="viewport" content="width=device-width, initial-scale=1" />
	<meta name="color-scheme" content="light dark" />
	<!-- This closes the phone's checkout. A browser that wants a tap first gets the button. -->
	<meta http-equiv="refresh" content="0; url=roadside://payment-return" />
	<title>Roadside</title>
	<style>
		body {
			margin: 0;
			background: #f0ede7;
			color: #1b1916;
			font: 16px/1.4 system-ui;
		}
		main {
			max-width: 360px;
			margin: 28vh auto 0;
			padding: 0 24px;
			text-align: center;
		}
		h1 {
			margin: 0;
			font-size: 26px;
			font-weight: 800;
			letter-spacing: -0.6px;
		}
		p {
			margin: 8px 0 24px;
			color: #6d6359;
		}
		a {
			display: block;
			padding: 16px;
			border-radius: 16px;
			background: #1a6bff;
			color: #fff;
			font-weight: 600;
			text-decoration: none;
		}
		@media (prefers-color-scheme: dark) {
			body {
				background: #060b18;
				color: #fff;
			}
			p {
				color: #8a9ab5;
			}
		}
	</style>
	<main>
		<h1>Confirming payment</h1>
		<p>The app shows the result.</p>
		<a href="roadside://payment-return">Back to Roadside</a>
	</main>
</html>
