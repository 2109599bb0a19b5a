export const photoUrl = (id: string) => `/api/photos/${id}`;
