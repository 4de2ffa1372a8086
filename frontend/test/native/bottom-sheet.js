import { useImperativeHandle } from "react";

export * from "@gorhom/bottom-sheet/mock";

/** The calls that move the sheet. */
export const sheet = { collapse: jest.fn() };

// The library's own mock leaves out the handle, which holds the sheet's heading.
export default function BottomSheet({ ref, handleComponent: Handle, children }) {
	useImperativeHandle(ref, () => sheet);
	return (
		<>
			<Handle />
			{children}
		</>
	);
}
