<div class="field">{{ field.label_tag }}{{ field }}{{ field.errors }}</div>
