.dialog {
	width: min(30rem, 100% - 32px);
	margin: auto;
	padding: 24px;
	border: 1px solid var(--border);
	border-radius: 24px;
	background: var(--card);
	color: var(--text);

	&::backdrop {
		background: var(--scrim);
	}

	h2 {
		font-size: 1.25rem;
		font-weight: 800;
		line-height: 1.3;
	}
}

.effect {
	margin: 8px 0 20px;
	color: var(--muted);
}

.toast {
	position: fixed;
	inset: auto 0 24px;
	width: fit-content;
	margin: auto;
	padding: 12px 24px;
	border-radius: 24px;
	background: var(--text);
	color: var(--page);
	font-weight: 600;
	box-shadow: var(--shadow);
	pointer-events: none;
}
