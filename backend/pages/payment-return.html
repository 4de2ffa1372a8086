<!doctype html>
<html lang="en">
	<meta charset="utf-8" />
	<meta name="viewport" content="width=device-width, initial-scale=1" />
	<meta name="color-scheme" content="light dark" />
	<title>Roadside</title>
	<body style="font: 16px system-ui; margin: 25vh 24px; text-align: center">
		<main>
			<h1>Confirming payment</h1>
			<p>
				The app shows the result. <a href="roadside://payment-return">Back to Roadside</a>
			</p>
		</main>
	</body>
</html>
