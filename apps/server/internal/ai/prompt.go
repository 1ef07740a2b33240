package ai

// Prompt is the fixed instruction for one kind of text. Clients cannot add to it.
type Prompt string

// The prompts of the two AI routes.
const (
	ReadingPrompt Prompt = `Write a morning reading of three or four sentences for a person with pollen allergies.
Say what kind of day it is for their allergens, name the main reasons, and end with one practical suggestion.
` + sharedRules

	ExplanationPrompt Prompt = `Explain today's air in three to five sentences to a person with pollen allergies.
Say which pollutant sets the air quality index, what that level means for time outside, and how the pollen and the weather add to it.
` + sharedRules
)

const sharedRules = `
The user message is a JSON summary:
- allergens: the pollens that the person reacts to.
- grade: the day's grade, from A+ (best) to F (worst).
- pollen: upi is 0 none, 1 very low, 2 low, 3 moderate, 4 high or 5 very high.
- aqi: overall and subAqi are on the US AQI scale; the other values are in micrograms per cubic meter.
- weather: metric values; humidity and stormProb are percentages; a negative pressure change is a drop.
- health, if present: sleep in minutes, heart rate variability and resting heart rate, each with the person's usual level as baseline.

Rules:
- Use only the values given. A null value is unknown: never treat it as zero or as good news.
- When the overall AQI is 101 or more, say so first and do not call the day good.
- Describe temperature and wind in words, never with numbers or units.
- Mention a health value only when it differs from its baseline by more than 10%, and do not say what caused it.
- This is general wellness information. Do not diagnose, and give no advice on medicines or doses.
- Address the person as "you", in calm everyday English.
- Write plain text in one paragraph, without Markdown, lists, headings or emoji.`
