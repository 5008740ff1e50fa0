/** Makes the browser ask before it reloads or closes the page. Returns the function that ends this. */
export function guardUnload(): () => void {
    const requestPrompt = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', requestPrompt);
    return () => window.removeEventListener('beforeunload', requestPrompt);
}
