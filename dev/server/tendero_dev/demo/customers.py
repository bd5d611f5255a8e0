from datetime import timedelta
from random import Random

from django.utils import timezone

from tendero.accounts.models import Business
from tendero.core.text import normalize_text
from tendero.customers.models import Customer
from tendero.customers.services import create_customer

CUSTOMER_COUNT = 40
FIRST_NAMES = (
    "Andrés Camila Daniela Esteban Jorge Lucía Mateo Valeria José María Gabriela Santiago Isabel Felipe Paula Diego "
    "Carmen Nicolás Sofía Ramón Elena Héctor Beatriz"
)
LAST_NAMES = "Molina Núñez Ríos Vega Salazar Paredes Cevallos Ortiz Muñoz Torres Benítez Espinosa Jaramillo Proaño"
STREETS = ["Av. Amazonas", "Calle Guayaquil", "Av. 6 de Diciembre", "Calle Los Pinos", "Av. Colón", "Calle Sucre"]
CITY_WEIGHTS = {"Quito": 6, "Cumbayá": 2, "Tumbaco": 1, "Sangolquí": 1}


def create_demo_customers(business: Business, random: Random) -> list[Customer]:
    return [
        create_customer(business=business, values=_build_profile(index, random))[0] for index in range(CUSTOMER_COUNT)
    ]


def _build_profile(index: int, random: Random) -> dict[str, object]:
    first_names, last_names = FIRST_NAMES.split(), LAST_NAMES.split()
    full_name = f"{first_names[index % len(first_names)]} {last_names[index % len(last_names)]}"
    has_phone = index % 12 != 3
    has_push_token = index % 7 != 6
    return {
        "full_name": full_name,
        "national_id": f"17000000{index + 38}",
        "phone": f"09{random.randint(6, 9)}55501{index:02}" if has_phone else "",
        "email": f"{normalize_text(full_name).replace(' ', '.')}@example.com",
        "address": f"{random.choice(STREETS)} N{random.randint(10, 60)}-{random.randint(1, 99):02}",
        "city": random.choices(list(CITY_WEIGHTS), list(CITY_WEIGHTS.values()))[0],
        "push_token": f"demo-push-token-{index}" if has_push_token else None,
        "joined_at": timezone.now() - timedelta(days=random.randint(0, 200)),
    }
