// A phone draws its frames on a thread of their own, so React need not make way for them.
export {};
