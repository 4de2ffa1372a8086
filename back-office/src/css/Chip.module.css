.chip {
	display: inline-flex;
	align-items: center;
	gap: 5px;
	padding: 3px 9px 3px 7px;
	border-radius: 10px;
	font-size: 0.75rem;
	font-weight: 700;
	white-space: nowrap;
	vertical-align: middle;

	svg {
		font-size: 0.875rem;
	}
}
