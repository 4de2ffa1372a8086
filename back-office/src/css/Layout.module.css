.header {
	border-bottom: 1px solid var(--border);
	background: var(--card);
}

.bar,
.main {
	max-width: 72rem;
	margin: auto;
	padding: 12px 16px;
}

.bar {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px 32px;
}

.main {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 16px;
	padding-block: 28px 64px;
}

.brand {
	display: grid;
	grid-template-columns: auto auto;
	align-items: center;
	column-gap: 10px;
	line-height: 1.15;

	img {
		grid-row: span 2;
	}

	strong {
		font-size: 1.0625rem;
		font-weight: 800;
	}

	span {
		color: var(--muted);
		font-size: 0.75rem;
	}
}

.nav {
	display: flex;
	gap: 4px;

	a {
		display: flex;
		align-items: center;
		justify-content: center;
		gap: 8px;
		min-height: var(--touch);
		padding: 0 14px;
		border-radius: 14px;
		color: var(--muted);
		white-space: nowrap;
		text-decoration: none;

		&:hover {
			color: var(--text);
		}

		&[aria-current] {
			background: color-mix(in srgb, var(--blue) 10%, transparent);
			color: var(--blue);
		}
	}

	svg {
		font-size: 1.125rem;
	}
}

.account {
	display: flex;
	align-items: center;
	gap: 12px;
	margin-inline-start: auto;
	color: var(--muted);
}

.alone {
	display: grid;
	grid-template-columns: min(25rem, 100%);
	place-content: center;
	justify-items: center;
	gap: 24px;
	min-height: 100dvh;
	padding: 16px 16px 10vh;
}

.panel {
	composes: card from "./Card.module.css";
	width: 100%;
	padding: 28px;
}

@media (width < 52rem) {
	.nav {
		order: 1;
		width: 100%;

		a {
			flex: 1;
			padding: 0;
		}

		svg {
			display: none;
		}
	}

	.account span {
		display: none;
	}
}
