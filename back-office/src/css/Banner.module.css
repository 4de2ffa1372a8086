.banner {
	display: flex;
	align-items: center;
	gap: 12px;
	padding: 12px 16px;
	border-radius: 16px;

	svg {
		font-size: 1.375rem;
	}

	p {
		flex: 1;
		color: var(--text);
		white-space: pre-line;
	}
}
