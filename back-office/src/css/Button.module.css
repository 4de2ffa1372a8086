.button {
	display: inline-flex;
	align-items: center;
	justify-content: center;
	min-height: var(--touch);
	padding: 0 18px;
	border: 1.5px solid transparent;
	border-radius: 14px;
	font: inherit;
	font-weight: 600;
	white-space: nowrap;
	cursor: pointer;
	transition: scale 80ms;

	&:hover {
		text-decoration: none;
		box-shadow: 0 0 0 3px var(--well);
	}

	&:active {
		scale: 0.96;
	}

	&[aria-disabled="true"] {
		opacity: 0.6;
		cursor: progress;
	}
}

.primary {
	composes: button;
	background: var(--fill);
	color: var(--on-fill);
}

.secondary {
	composes: button;
	background: var(--card);
	border-color: var(--input-border);
	color: var(--text);
}

.danger {
	composes: button;
	background: color-mix(in srgb, var(--red) 8%, var(--card));
	border-color: var(--red);
	color: var(--red);
}

.row {
	display: flex;
	flex-wrap: wrap;
	justify-content: end;
	gap: 8px;
	margin-inline-start: auto;
}
