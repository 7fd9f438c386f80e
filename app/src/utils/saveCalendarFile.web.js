/** Downloads an iCalendar text, which the computer's calendar then opens. */
export async function saveCalendarFile(name, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/calendar' }));
  link.download = name;
  link.click();
}
