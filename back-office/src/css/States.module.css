.empty {
	display: grid;
	justify-items: center;
	gap: 8px;
	padding: 56px 24px;
	border: 1.5px dashed var(--input-border);
	border-radius: 20px;
	text-align: center;

	p {
		max-width: 26rem;
		margin-bottom: 8px;
		color: var(--muted);
	}
}

.disc {
	display: grid;
	place-items: center;
	width: 64px;
	height: 64px;
	margin-bottom: 8px;
	border-radius: 50%;
	font-size: 1.75rem;
}

.loading {
	display: grid;
	gap: 12px;

	div {
		height: 72px;
		border-radius: 20px;
		background: var(--well);
	}

	@media (prefers-reduced-motion: no-preference) {
		animation: pulse 900ms ease-in-out infinite alternate;
	}
}

@keyframes pulse {
	to {
		opacity: 0.45;
	}
}
