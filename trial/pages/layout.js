/** A whole page. `title` and `body` are HTML, so callers escape what they put in. */
export const page = (title, body) => `<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>${title}</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="/trial/assets/trial.css" />
	</head>
	<body>
		<main>${body}</main>
	</body>
</html>`;
