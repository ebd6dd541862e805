export const removalsKey = ['removals'];
