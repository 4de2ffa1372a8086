/** Kept per tab, so that a customer and a provider can be signed in side by side. */
export const vault = {
	get: async key => sessionStorage.getItem(key),
	set: async (key, text) => sessionStorage.setItem(key, text),
	remove: async key => sessionStorage.removeItem(key),
};
